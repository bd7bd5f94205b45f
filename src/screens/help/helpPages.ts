import { type Mode, MODES } from '@/domain/modes/modes';

import auxInput from '../../../assets/help/auxInput.md';
import calibration from '../../../assets/help/calibration.md';
import cameraProfile from '../../../assets/help/cameraProfile.md';
import dailyTimer from '../../../assets/help/dailyTimer.md';
import depthOfField from '../../../assets/help/depthOfField.md';
import droplet from '../../../assets/help/droplet.md';
import dropletAssistant from '../../../assets/help/dropletAssistant.md';
import faq from '../../../assets/help/faq.md';
import fusion from '../../../assets/help/fusion.md';
import gettingStarted from '../../../assets/help/gettingStarted.md';
import hdr from '../../../assets/help/hdr.md';
import laser from '../../../assets/help/laser.md';
import light from '../../../assets/help/light.md';
import lightning from '../../../assets/help/lightning.md';
import ndFilter from '../../../assets/help/ndFilter.md';
import nightTheme from '../../../assets/help/nightTheme.md';
import phoneDistance from '../../../assets/help/phoneDistance.md';
import phoneMotion from '../../../assets/help/phoneMotion.md';
import phoneShake from '../../../assets/help/phoneShake.md';
import phoneSmile from '../../../assets/help/phoneSmile.md';
import phoneSound from '../../../assets/help/phoneSound.md';
import phoneWakeWord from '../../../assets/help/phoneWakeWord.md';
import pir from '../../../assets/help/pir.md';
import selfie from '../../../assets/help/selfie.md';
import shutter from '../../../assets/help/shutter.md';
import solar from '../../../assets/help/solar.md';
import sound from '../../../assets/help/sound.md';
import starScape from '../../../assets/help/starScape.md';
import startrail from '../../../assets/help/startrail.md';
import timelapse from '../../../assets/help/timelapse.md';
import video from '../../../assets/help/video.md';

interface HelpPage {
  /** The route is /help/<name>. */
  name: string;
  title: string;
  assetId: number;
}

function createModePage(mode: Mode, assetId: number): HelpPage {
  return { name: mode, title: MODES[mode].title, assetId };
}

export const HELP_CHAPTERS: { title: string; pages: HelpPage[] }[] = [
  {
    title: 'Basics',
    pages: [
      { name: 'gettingStarted', title: 'Getting started', assetId: gettingStarted },
      { name: 'cameraProfile', title: 'Camera profile', assetId: cameraProfile },
      { name: 'nightTheme', title: 'Night theme', assetId: nightTheme },
      { name: 'faq', title: 'FAQ', assetId: faq },
    ],
  },
  {
    title: 'Intervalometer',
    pages: [
      { name: 'shutter', title: 'Shutter', assetId: shutter },
      createModePage('timelapse', timelapse),
      createModePage('hdr', hdr),
      createModePage('startrail', startrail),
      createModePage('video', video),
      createModePage('dailyTimer', dailyTimer),
    ],
  },
  {
    title: 'Device Sensors',
    pages: [
      createModePage('laser', laser),
      createModePage('sound', sound),
      createModePage('light', light),
      createModePage('lightning', lightning),
      createModePage('pir', pir),
      createModePage('droplet', droplet),
      { name: 'dropletAssistant', title: 'Droplet assistant', assetId: dropletAssistant },
      // Windows reserves the file name aux.md.
      createModePage('aux', auxInput),
      createModePage('fusion', fusion),
      { name: 'calibration', title: 'Calibration', assetId: calibration },
    ],
  },
  {
    title: 'Phone Sensors',
    pages: [
      createModePage('phoneSound', phoneSound),
      createModePage('phoneShake', phoneShake),
      createModePage('phoneMotion', phoneMotion),
      createModePage('phoneDistance', phoneDistance),
      createModePage('phoneWakeWord', phoneWakeWord),
      createModePage('phoneSmile', phoneSmile),
      { name: 'selfie', title: 'Selfie remote', assetId: selfie },
    ],
  },
  {
    title: 'Tools',
    pages: [
      { name: 'depthOfField', title: 'Depth of field', assetId: depthOfField },
      { name: 'ndFilter', title: 'ND filter', assetId: ndFilter },
      { name: 'starScape', title: 'Star-scape', assetId: starScape },
      { name: 'solar', title: 'Solar', assetId: solar },
    ],
  },
];

export function findHelpPage(name: string): HelpPage | undefined {
  return HELP_CHAPTERS.flatMap(({ pages }) => pages).find((page) => page.name === name);
}
