import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { IconTile } from '../shared/IconTile';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';
import type { Starter } from './starters';

interface AssistantWelcomeProps {
  starters: Starter[];
  isDisabled: boolean;
  onSend: (text: string) => void;
}

export function AssistantWelcome({ starters, isDisabled, onSend }: AssistantWelcomeProps): ReactElement {
  return (
    <>
      <View style={styles.greeting}>
        <IconTile icon="creation" tone="brand" size={60} />
        <AppText role="heading" variant="largeTitle" align="center">
          What do you need today?
        </AppText>
        <AppText color="textSecondary" align="center">
          Ask in your own words. I always check with you before I change your cart.
        </AppText>
      </View>
      <ListGroup title="Try asking">
        {starters.map(({ text, icon }) => (
          <ListRow
            key={text}
            title={text}
            icon={icon}
            iconTone="brand"
            hasChevron={false}
            isDisabled={isDisabled}
            onPress={() => onSend(text)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
