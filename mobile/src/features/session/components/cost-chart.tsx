import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/flex';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { calculateCost, listUpcomingCharges } from '@/domain/charge-schedule';
import type { Session } from '@/domain/session';
import { MINUTE_MS } from '@/domain/time';
import { useFormatter } from '@/hooks/use-app-state';
import { useTheme } from '@/hooks/use-theme';

const HEIGHT = 148;
const PLOT_TOP = SPACING.lg;
const PLOT_BOTTOM = HEIGHT - SPACING.xs;
const PLOT_INSET = SPACING.xs;
const LABEL_BASELINE = SPACING.sm;
/** Keeps the plan's label clear of the "Now" label. */
const MIN_PLAN_LABEL_X = 64;
/** The share of the width after `lastMarkAt`, where its rise shows. */
const TAIL_RATIO = 0.12;

type Props = { session: Session; now: number; lastMarkAt: number };

/** The total cost as a step chart, from now to just past `lastMarkAt`. */
export function CostChart({ session, now, lastMarkAt }: Props): ReactNode {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { plannedLeaveAt, currency } = session;

  const endAt = lastMarkAt + Math.max(MINUTE_MS, (lastMarkAt - now) * TAIL_RATIO);
  const currentCost = calculateCost(session, now);
  const pointsPerUnit = (PLOT_BOTTOM - PLOT_TOP) / calculateCost(session, endAt);
  const getX = (at: number): number =>
    PLOT_INSET + ((at - now) / (endAt - now)) * (width - 2 * PLOT_INSET);
  const getY = (at: number): number => PLOT_BOTTOM - calculateCost(session, at) * pointsPerUnit;

  const rises = listUpcomingCharges(session, now)
    .filter((charge) => charge.boundaryAt < endAt)
    .map((charge) => `H${getX(charge.boundaryAt)} v${-charge.amount * pointsPerUnit}`);
  const linePath = `M${getX(now)} ${getY(now)} ${rises.join(' ')} H${getX(endAt)}`;
  const startLabel = `${formatter.formatCost(currentCost, currency)} now`;
  const endLabel = `${formatter.formatCost(calculateCost(session, lastMarkAt), currency)} by ${formatter.formatRelativeTime(lastMarkAt, now)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Cost chart: ${startLabel}, ${endLabel}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={`${linePath} V${PLOT_BOTTOM} H${getX(now)} Z`} fill={colors.accentOverlay} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accentFill}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <ChartMarker
          label="Now"
          x={getX(now)}
          y={getY(now)}
          labelX={SPACING.md}
          color={colors.accentText}
        />
        {plannedLeaveAt !== null && plannedLeaveAt > now && (
          <ChartMarker
            label="Planned"
            x={getX(plannedLeaveAt)}
            y={getY(plannedLeaveAt)}
            labelX={Math.max(MIN_PLAN_LABEL_X, getX(plannedLeaveAt))}
            color={colors.warning}
          />
        )}
      </Svg>
      <Row justify="space-between">
        <AppText variant="label" color="textSecondary">
          {startLabel}
        </AppText>
        <AppText variant="label" color="textSecondary" align="right">
          {endLabel}
        </AppText>
      </Row>
    </View>
  );
}

type MarkerProps = { label: string; x: number; y: number; labelX: number; color: string };

function ChartMarker({ label, x, y, labelX, color }: MarkerProps): ReactNode {
  const { fontFamily, fontSize } = TEXT_STYLES.badge;
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={LABEL_BASELINE + SPACING.xxs}
        y2={PLOT_BOTTOM}
        stroke={color}
        strokeDasharray={[3, 4]}
      />
      <Circle cx={x} cy={y} r={5} fill={color} />
      <Text
        x={labelX}
        y={LABEL_BASELINE}
        fill={color}
        fontFamily={fontFamily}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {label}
      </Text>
    </>
  );
}
