import {memo} from 'react';
import type {ReactElement} from 'react';
import {colors} from '../../../theme';
import type {MapLine} from '../../mapPort';
import {LAYERS, toLatLng} from './mapsLibrary';
import type {MapsLibrary} from './mapsLibrary';

type CourseLineProps = Omit<MapLine, 'key'> & {maps: MapsLibrary};

/** The casing keeps a line visible over roads, water and forest. */
const lineColors = {
  route: {casing: colors.white, core: colors.navy},
  trail: {casing: colors.hero, core: colors.aqua},
};

const CourseLine = ({
  maps: {Polyline},
  kind,
  points,
}: CourseLineProps): ReactElement => {
  const coordinates = points.map(toLatLng);
  const {casing, core} = lineColors[kind];
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={casing}
        strokeWidth={8}
        zIndex={LAYERS[kind]}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={core}
        strokeWidth={4}
        zIndex={LAYERS[kind] + 1}
      />
    </>
  );
};

export default memo(CourseLine);
