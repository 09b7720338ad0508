import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { radii, spacing, useAppTheme } from '@/theme';

import ChartFigure from './ChartFigure';
import ChartLabel from './ChartLabel';
import ChartTarget from './ChartTarget';

export interface ChartCategory {
  key: string;
  axisLabel: string;
  /** Replaces the caption while the category is selected. */
  description: string;
}

export interface ChartProps<Category> {
  label: string;
  caption: string;
  categories: Category[];
  formatTick: (value: number) => string;
}

export interface PlotScales {
  /** The centre of the category at `index`. */
  getX: (index: number) => number;
  getY: (value: number) => number;
  bandWidth: number;
  bottomY: number;
}

interface ChartFrameProps extends ChartProps<ChartCategory> {
  minValue: number;
  maxValue: number;
  children: (scales: PlotScales) => ReactNode;
}

const MARGINS = { top: 8, right: 8, bottom: 24, left: 44 };
const MIN_HEIGHT = 200;
const TICK_COUNT = 4;
const LABEL_CHARACTER_WIDTH = 7;

/** The axes, grid and selection of a chart with categories along x. It fills its parent. */
export default function ChartFrame({
  label,
  caption,
  categories,
  formatTick,
  minValue,
  maxValue,
  children,
}: ChartFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const windowWidth = useWindowDimensions().width;
  const [{ width, height }, setSize] = useState({ width: windowWidth, height: MIN_HEIGHT });
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedIndex = categories.findIndex(({ key }) => key === selectedKey);

  const getX = scaleLinear([-0.5, categories.length - 0.5], [MARGINS.left, width - MARGINS.right]);
  // A domain of at least TICK_COUNT keeps the ticks at whole numbers.
  const getY = scaleLinear(
    [minValue, Math.max(maxValue, minValue + TICK_COUNT)],
    [height - MARGINS.bottom, MARGINS.top],
  ).nice(TICK_COUNT);
  const bandWidth = getX(1) - getX(0);
  const labelLength = Math.max(...categories.map(({ axisLabel }) => axisLabel.length));
  // Two-digit hole numbers stay legible without a gap; dates and times need one.
  const labelWidth = labelLength * LABEL_CHARACTER_WIDTH + (labelLength > 2 ? spacing.sm : 0);
  const labelInterval = Math.ceil(labelWidth / bandWidth);
  const hasLabel = (index: number): boolean =>
    index % labelInterval === 0 && getX(index) + labelWidth / 2 <= width;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath the current one has no size in a browser.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <ChartFigure
      label={label}
      descriptions={categories.map(({ description }) => description)}
      caption={categories[selectedIndex]?.description ?? caption}
    >
      <View style={styles.plot} onLayout={handleLayout}>
        <Svg width="100%" height={height} style={styles.drawing}>
          {selectedIndex >= 0 && (
            <Rect
              x={getX(selectedIndex - 0.5)}
              width={bandWidth}
              height={height}
              rx={radii.sm}
              fill={colors.selected}
            />
          )}
          {getY.ticks(TICK_COUNT).map((tick) => (
            <G key={tick}>
              <Line
                x1={MARGINS.left}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.outlineVariant}
              />
              <ChartLabel
                x={MARGINS.left - spacing.xs}
                y={getY(tick) + spacing.xs}
                textAnchor="end"
              >
                {formatTick(tick)}
              </ChartLabel>
            </G>
          ))}
          {categories.map(
            ({ key, axisLabel }, index) =>
              hasLabel(index) && (
                <ChartLabel key={key} x={getX(index)} y={height - spacing.sm}>
                  {axisLabel}
                </ChartLabel>
              ),
          )}
          {children({ getX, getY, bandWidth, bottomY: height - MARGINS.bottom })}
        </Svg>
        <View style={styles.targets}>
          {categories.map(({ key }) => (
            <ChartTarget key={key} dataKey={key} onSelect={setSelectedKey} style={styles.target} />
          ))}
        </View>
      </View>
    </ChartFigure>
  );
}

const styles = StyleSheet.create({
  plot: { flexGrow: 1, minHeight: MIN_HEIGHT },
  // Out of the layout, so that the measured height can also decrease.
  drawing: { position: 'absolute' },
  targets: { position: 'absolute', ...MARGINS, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
