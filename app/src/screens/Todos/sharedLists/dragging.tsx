import type { Todo } from '@groupware/core/todos';
import { useEffect } from 'react';
import type { PropsWithChildren } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/Button';
import type { MenuItem } from '../../../components/overlays/prompts';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { space } from '../../../styles/tokens';
import { showActions } from '../list/CardFrame';
import type { RowDrag } from './RowDrag';
import { useStyles } from './sharedLists.styles';

/** Less than a list needs to start scrolling, so that the handle wins. */
const DRAG_START = 4;

/** Goes around the list, and draws the card that is being dragged above it. */
export function DragStage({ drag, children }: PropsWithChildren<{ drag: RowDrag }>) {
  const styles = useStyles();
  const lifted = useStore(drag.store, (state) => state.lifted);
  useEffect(() => () => drag.end(false), [drag]);
  const at = (translateY: Animated.Value) => [styles.floating, { transform: [{ translateY }] }];
  return (
    <View style={styles.stage}>
      {children}
      {lifted && (
        <>
          <Animated.View style={[at(drag.lineTop), styles.dropLine]} />
          <Animated.View
            aria-hidden
            style={[at(drag.cardTop), styles.ghost, { height: lifted.height - space.sm }]}
          >
            <Text numberOfLines={2}>{lifted.todo.title}</Text>
          </Animated.View>
        </>
      )}
    </View>
  );
}

/** Dragged, it moves its card. Tapped, it opens the card's menu, which has the same moves. */
export function DragHandle({ drag, todo }: { drag: RowDrag; todo: Todo }) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_START, DRAG_START])
    .onBegin(({ absoluteY }) => drag.touch(absoluteY))
    .onStart(() => drag.lift(todo))
    .onUpdate(({ absoluteY }) => drag.follow(absoluteY))
    .onEnd((_, isDropped) => drag.end(isDropped));

  function openMenu() {
    const steps = (['up', 'down'] as const).flatMap((way): MenuItem[] => {
      const run = drag.stepOf(todo.id, way);
      return run ? [{ label: t(`todos.steps.${way}`), icon: `arrow-${way}`, run }] : [];
    });
    return showActions(todo, steps);
  }

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton
          icon="reorder-three"
          color="outline"
          label={t('todos.card.actions', { title: todo.title })}
          onPress={() => drag.isBusy || openMenu()}
        />
      </View>
    </GestureDetector>
  );
}
