import logo from '../../src/assets/logo.svg';
import {colors, fonts, radii, shadow, tones} from '../../src/theme';
import '../../web/page.css';

const variables = {
  ...colors,
  ...fonts,
  good: tones.good.ink,
  shadow: shadow.boxShadow,
  'tab-radius': `${radii.tab}px`,
  'card-radius': `${radii.card}px`,
  'row-radius': `${radii.row}px`,
  'pill-radius': `${radii.pill}px`,
};

/** Gives the page its icon, and its style sheets the app's theme. */
export const setUpPage = (): void => {
  for (const [name, value] of Object.entries(variables)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
  document.head.append(
    Object.assign(document.createElement('link'), {rel: 'icon', href: logo}),
  );
};
