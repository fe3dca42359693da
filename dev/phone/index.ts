import * as notifee from '@notifee/react-native';
import {createPhonePorts} from '../../src/platform/phone/phonePorts';
import {startApp} from '../../src/platform/phone/startApp';
import {createLocalPushChannel} from '../push/localPushChannel';
import {createNotifeeNotifier} from './notifeeNotifier';

const ports = createPhonePorts();
const notifier = createNotifeeNotifier(ports.device.os, notifee);

startApp({...ports, push: createLocalPushChannel(notifier)});
