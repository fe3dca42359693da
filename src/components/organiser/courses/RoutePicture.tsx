import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import type {Checkpoint} from '../../../../core/api/checkpoints';
import type {Route} from '../../../../core/api/routes';
import {lengthText} from '../../../../core/format';
import {useStaffQuery} from '../../../api/staffQueries';
import {colors, fonts, radii, space, tones} from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Loading from '../../Loading';
import {VIEW_BOX_SIZE, projectRoute} from './projectRoute';
import type {DirectionArrow} from './projectRoute';

type RoutePictureProps = {
  routeId: string;
  /** Drawn with their numbers in this list. */
  checkpoints?: Checkpoint[];
};

const {width, height} = VIEW_BOX_SIZE;

const renderArrow = (
  {x, y, angleDeg}: DirectionArrow,
  index: number,
): ReactElement => (
  <G key={index} transform={`translate(${x} ${y}) rotate(${angleDeg})`}>
    <Circle r={8} fill={colors.navy} stroke={colors.row} />
    <Path
      d="M-4 0H4M0.5 -3.5L4 0L0.5 3.5"
      fill="none"
      stroke={colors.white}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </G>
);

const RoutePicture = ({
  routeId,
  checkpoints = [],
}: RoutePictureProps): ReactElement => {
  const route = useStaffQuery<Route>(`/routes/${routeId}`, {
    staleTime: 'static',
  });
  const projection = useMemo(
    () => route.data && projectRoute(route.data.points),
    [route.data],
  );

  if (!route.data || !projection) {
    return <Loading what="the route" query={route} />;
  }
  const {path, start, finish, arrows, projectPosition} = projection;

  const renderCheckpoint = (
    checkpoint: Checkpoint,
    index: number,
  ): ReactElement => {
    const {x, y} = projectPosition(checkpoint);
    const tone = checkpoint.staffed ? tones.info : tones.plain;
    return (
      <G key={checkpoint.id}>
        <Circle
          cx={x}
          cy={y}
          r={9}
          fill={tone.fill}
          stroke={colors.navy}
          strokeWidth={1.5}
        />
        <Text
          x={x}
          y={y + 4}
          fill={tone.onFill}
          fontFamily={fonts.bold}
          fontSize={12}
          textAnchor="middle">
          {index + 1}
        </Text>
      </G>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`The shape of the route, ${lengthText(route.data.lengthM)} long`}
      style={styles.frame}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={path}
            fill="none"
            stroke={colors.navy}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {arrows.map(renderArrow)}
          <Rect
            x={finish.x - 7}
            y={finish.y - 7}
            width={14}
            height={14}
            rx={2}
            fill={colors.title}
          />
          <Circle
            cx={start.x}
            cy={start.y}
            r={5}
            fill={tones.good.fill}
            stroke={tones.good.ink}
          />
          {checkpoints.map(renderCheckpoint)}
        </Svg>
      </View>
      <View style={styles.legend}>
        <Icon name="circle" size={12} color={tones.good.fill} />
        <AppText variant="caption">Start</AppText>
        <Icon name="square" size={12} color={colors.title} />
        <AppText variant="caption">Finish</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  canvas: {width: '100%', maxWidth: 440, aspectRatio: width / height},
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingBottom: space.s,
  },
});

export default RoutePicture;
