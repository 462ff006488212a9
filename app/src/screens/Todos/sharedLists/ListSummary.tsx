import type { TodoList } from '@groupware/core/todos';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Callout } from '../../../components/Callout';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { showMembers } from './MembersSheet';
import { Progress } from './Progress';
import { useStyles } from './sharedLists.styles';
import { describeProgress } from './wording';

const MOST_FACES = 3;

/** The top of a list's screen: how far it has come, who is in it, and the way to its review. */
export function ListSummary({ list, children }: PropsWithChildren<{ list: TodoList }>) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <Column gap="xs" style={styles.summary}>
      <Row wrap justify="space-between" style={styles.tightRows}>
        <Text role="heading" variant="heading">
          {describeProgress(list.counts)}
        </Text>
        <Row>
          {list.members.length > 0 && <Faces list={list} />}
          <Touchable
            aria-label={t('todoLists.review.title')}
            onPress={() => navigate('TodoListReview', { id: list.id })}
          >
            <View style={styles.pill}>
              <Icon name="stats-chart-outline" size={16} color="accent" />
              <Text variant="label" color="accent">
                {t('todoLists.review.title')}
              </Text>
            </View>
          </Touchable>
        </Row>
      </Row>
      <Column gap="sm">
        <Progress counts={list.counts} />
        {list.archived && <Callout>{t('todoLists.isArchived')}</Callout>}
      </Column>
      {children}
    </Column>
  );
}

function Faces({ list: { id, members } }: { list: TodoList }) {
  const styles = useStyles();
  const others = members.length - MOST_FACES;
  return (
    <Touchable
      aria-label={t('todoLists.members.count', { count: members.length })}
      onPress={() => void showMembers(id)}
      style={styles.faces}
    >
      {members.slice(0, MOST_FACES).map((member) => (
        <View key={member.id} style={styles.face}>
          <Avatar name={member.name} size={26} />
        </View>
      ))}
      {others > 0 && <Text variant="caption" color="muted">{`+${others}`}</Text>}
    </Touchable>
  );
}
