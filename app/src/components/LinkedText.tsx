import { splitAtLinks } from '@groupware/core/links';
import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { showError } from '../stores/toast';
import { Text } from './Text';

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

export const openWebLink = (url: string) => openURL(url).catch(showError);

/** What someone typed, with its web and e-mail addresses ready to tap. */
export const LinkedText = ({
  children,
  selectable,
}: {
  children: string;
  selectable?: boolean;
}) => (
  <Text selectable={selectable}>
    {splitAtLinks(children).map(({ part, url }, index) =>
      url ? (
        <Text
          key={index}
          role="link"
          color="accent"
          style={styles.link}
          onPress={() => openWebLink(url)}
        >
          {part}
        </Text>
      ) : (
        part
      ),
    )}
  </Text>
);
