import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/spacing';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';

const BAR_HEIGHTS = [22, 38, 30, 56];
const BAR_PITCH = 22;
const CHART_HEIGHT = 56;

export function PlanCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge label="Premium" tone="brand" icon="crown" />
        <Svg width={BAR_HEIGHTS.length * BAR_PITCH} height={CHART_HEIGHT} aria-hidden>
          {BAR_HEIGHTS.map((height, index) => (
            <Rect
              key={height}
              x={index * BAR_PITCH + 6}
              y={CHART_HEIGHT - height}
              width={BAR_PITCH - 6}
              height={height}
              rx={5}
              fill={height === CHART_HEIGHT ? colors.surface : colors.translucentWhite}
            />
          ))}
        </Svg>
      </View>
      <AppText role="heading" variant="largeTitle" color="textInverse">
        {title}
      </AppText>
      <AppText color="textInverse">{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.brand },
  header: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', marginBottom: spacing.sm },
});
