import {foldText} from '../../core/foldText';

/** "10 km", "10K" and "10km" name one course. */
export const courseKey = (name: string): string =>
  foldText(name)
    .replace(/[\s_-]/g, '')
    .replace(/(\d)km/g, '$1k')
    .replace(',', '.');
