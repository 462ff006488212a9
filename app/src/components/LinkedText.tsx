import { splitAtLinks } from '@groupware/core/chat';
import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { showError } from '../stores/toast';
import { Text } from './Text';

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

export const openWebLink = (url: string) => openURL(url).catch(showError);

/** What someone typed, with its web addresses ready to tap. */
export const LinkedText = ({
  children,
  selectable,
}: {
  children: string;
  selectable?: boolean;
}) => (
  <Text selectable={selectable}>
    {splitAtLinks(children).map(({ part, isLink }, index) =>
      isLink ? (
        <Text
          key={index}
          role="link"
          color="accent"
          style={styles.link}
          onPress={() => openWebLink(part)}
        >
          {part}
        </Text>
      ) : (
        part
      ),
    )}
  </Text>
);
