import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Text} from 'react-native-svg';
import {countText, lengthText, numberText} from '../../../../core/format';
import type {RouteIndex} from '../../../../core/route/routeIndex';
import type {Runner} from '../../../live/field';
import {isUrgent} from '../../../live/map/buildPins';
import {spreadAlong} from '../../../live/spread';
import {colors, fonts} from '../../../theme';
import AppText from '../../AppText';
import MarkerShape from '../MarkerShape';

/** From the top: the "Last" flag, the ground, the bars of the field and the axis. */
const SUMMIT_Y = 32;
const VALLEY_Y = 96;
const BARS_Y = 108;
const AXIS_Y = 140;
const HEIGHT = 158;
const EDGE = 8;
const STRETCHES = 40;
const SAMPLES = 160;

type FieldProfileProps = {
  index: RouteIndex;
  runners: readonly Runner[];
  last: Runner | null;
};

/** Those who are still out, along the course's elevation profile. */
const FieldProfile = ({
  index,
  runners,
  last,
}: FieldProfileProps): ReactElement => {
  const [width, setWidth] = useState(0);
  const {lengthM} = index;
  const heights = useMemo(
    () =>
      Array.from(
        {length: SAMPLES + 1},
        (_, at) => index.placeAt((index.lengthM * at) / SAMPLES).ele,
      ),
    [index],
  );
  const known = heights.filter(ele => ele !== undefined);
  const [lowM, highM] = [Math.min(...known), Math.max(...known)];
  // A flat course is drawn flat, and not stretched into hills.
  const rangeM = Math.max(100, highM - lowM);

  const x = (share: number): number => EDGE + share * (width - 2 * EDGE);
  const y = (share: number): number => {
    const ele = heights[Math.round(Math.min(1, share) * SAMPLES)];
    const rise = ele === undefined ? 0 : (ele - lowM) / rangeM;
    return VALLEY_Y - rise * (VALLEY_Y - SUMMIT_Y);
  };

  const ridge = heights
    .map((_, at) => `${x(at / SAMPLES)} ${y(at / SAMPLES)}`)
    .join('L');
  const stretches = spreadAlong(runners, lengthM, STRETCHES);
  const most = Math.max(0, ...stretches.map(({count}) => count));
  const bars = stretches.map(
    ({at, count}) =>
      `M${x((at + 0.5) / STRETCHES)} ${AXIS_Y}v${-Math.max(2, (count / most) * (AXIS_Y - BARS_Y))}`,
  );
  const lastShare = (last?.fix?.progressM ?? 0) / lengthM;
  const caption = [
    known.length > 0
      ? `Height ${numberText(Math.round(lowM))} to ${numberText(Math.round(highM))} m.`
      : 'The GPX file has no heights.',
    most > 0
      ? `The tallest bar is ${countText(most, 'runner')} in ${lengthText(lengthM / STRETCHES)}.`
      : '',
  ].join(' ');

  return (
    <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <View
        accessible
        role="img"
        aria-label={`Elevation profile, with ${countText(runners.length, 'runner')} still out`}
        style={styles.picture}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Path
              d={`M${ridge}V${AXIS_Y}H${x(0)}Z`}
              fill={colors.aqua}
              opacity={0.6}
            />
            <Path
              d={`M${ridge}`}
              fill="none"
              stroke={colors.navy}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Path
              d={bars.join('')}
              stroke={colors.navy}
              strokeWidth={(0.7 * width) / STRETCHES}
            />
            <Path d={`M${x(0)} ${AXIS_Y}H${x(1)}`} stroke={colors.border} />
            {last && (
              <Path
                d={`M${x(lastShare)} 2V${AXIS_Y}`}
                stroke={colors.hero}
                strokeDasharray="3 3"
              />
            )}
            {stretches.map(({at, marker, progressM}) => (
              <MarkerShape
                key={at}
                marker={marker}
                x={x(progressM / lengthM)}
                y={y(progressM / lengthM)}
                scale={isUrgent(marker) ? 0.6 : 0.65}
              />
            ))}
            <G fontFamily={fonts.semibold} fontSize={13} fill={colors.muted}>
              {last && (
                <Text
                  x={x(lastShare) + (lastShare < 0.5 ? 5 : -5)}
                  y={13}
                  fill={colors.hero}
                  textAnchor={lastShare < 0.5 ? 'start' : 'end'}>
                  {`Last: ${last.bib}`}
                </Text>
              )}
              {(['start', 'middle', 'end'] as const).map((anchor, half) => (
                <Text
                  key={anchor}
                  x={x(half / 2)}
                  y={HEIGHT - 3}
                  textAnchor={anchor}>
                  {half === 0 ? 'Start' : lengthText((lengthM * half) / 2)}
                </Text>
              ))}
            </G>
          </Svg>
        )}
      </View>
      <AppText variant="caption">{caption}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({picture: {height: HEIGHT + EDGE}});

export default FieldProfile;
