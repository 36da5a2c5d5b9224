import alarm from '../../../assets/markers/alarm.png';
import crossing from '../../../assets/markers/crossing.png';
import phone from '../../../assets/markers/phone.png';
import robot from '../../../assets/markers/robot.png';
import stale from '../../../assets/markers/stale.png';
import trail from '../../../assets/markers/trail.png';
import vertex from '../../../assets/markers/vertex.png';

/** `npm run assets` draws these. */
export const MARKER_IMAGES = { alarm, crossing, phone, robot, stale, trail, vertex };
