import type {Feature} from './context';

export const features: Feature[] = [];
