import {createPhonePorts} from './src/platform/phone/phonePorts';
import {startApp} from './src/platform/phone/startApp';

startApp(createPhonePorts());
