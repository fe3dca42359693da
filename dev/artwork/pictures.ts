import {readFileSync} from 'node:fs';
import {marker} from '../../core/api/participants';
import type {Marker} from '../../core/api/participants';
import {markerShapes} from '../../src/live/map/markerShapes';
import {colors, markerTones, MIN_TARGET, tones} from '../../src/theme';

type Picture = {path: string; svg: string; pixels: number};

const svgOf = (viewBox: string, content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;

const logo = readFileSync('src/assets/logo.svg', 'utf8');
const mark = `<defs>${logo}</defs><use href="#mark"/>`;
const onNavy = `<rect width="120" height="120" fill="${colors.navy}"/>${mark}`;

/** A marker's picture is as large as a thumb needs, whatever the size of its shape. */
const onTarget = (content: string): string =>
  svgOf(
    `${-MIN_TARGET / 2} ${-MIN_TARGET / 2} ${MIN_TARGET} ${MIN_TARGET}`,
    content,
  );

const withHalo = (shape: string, fill: string, ink: string): string => `
  <g stroke-linejoin="round">
    <${shape} fill="none" stroke="${colors.white}" stroke-width="5"/>
    <${shape} fill="${fill}" stroke="${ink}" stroke-width="2"/>
  </g>`;

const markerSvg = (state: Marker): string => {
  const {fill, ink} = tones[markerTones[state]];
  return onTarget(withHalo(`path d="${markerShapes[state]}"`, fill, ink));
};

const forMetro = (name: string, svg: string): Picture[] =>
  [1, 2, 3].map(scale => ({
    path: `src/assets/markers/${name}${scale > 1 ? `@${scale}x` : ''}.png`,
    svg,
    pixels: MIN_TARGET * scale,
  }));

const forAndroid = (
  folder: 'drawable' | 'mipmap',
  name: string,
  points: number,
  svg: string,
): Picture[] =>
  Object.entries({xhdpi: 2, xxhdpi: 3, xxxhdpi: 4}).map(([density, scale]) => ({
    path: `android/app/src/main/res/${folder}-${density}/${name}.png`,
    svg,
    pixels: points * scale,
  }));

const IOS_IMAGES = 'ios/Sweepline/Images.xcassets';

export const pictures: Picture[] = [
  {path: 'src/assets/logo.png', svg: logo, pixels: 450},
  ...marker.options.flatMap(state => forMetro(state, markerSvg(state))),
  ...forMetro(
    'selected',
    onTarget(withHalo('circle r="17"', 'none', colors.navy)),
  ),
  ...forAndroid('mipmap', 'ic_launcher', 48, logo),
  // A launcher shows the middle two thirds of an adaptive icon.
  ...forAndroid(
    'mipmap',
    'ic_launcher_foreground',
    108,
    svgOf('-30 -30 180 180', mark),
  ),
  ...forAndroid(
    'drawable',
    'ic_notification',
    24,
    svgOf('20 17 82 82', mark.replaceAll(colors.aqua, colors.white)),
  ),
  ...forAndroid('drawable', 'launch_logo', 150, logo),
  {
    path: `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`,
    svg: svgOf('6 3 110 110', onNavy),
    pixels: 1024,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_IMAGES}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    svg: logo,
    pixels: 150 * scale,
  })),
];
