import type { LatLon } from '@swathline/domain/schemas/primitives';
import { MAIN_PROFILE_ID } from '../airfield/configuration';
import { getPlot } from '../airfield/layout';
import {
  type BoundaryStyle,
  createBoundaryRoute,
  createExitRoute,
  createMowingRoute,
} from '../airfield/routes';
import type { FakeRobot } from '../robot/FakeRobot';

const MOWING_STEP_M = 0.15;
const CARRYING_STEP_M = 0.15;

/** Moves a fake robot by one step per tick. A recording takes precedence over its other movement. */
export class Motion {
  boundaryStyle: BoundaryStyle = 'clean';

  private route: LatLon[] = [];
  private passIndex = 0;
  private boundaryDrive = { mappingSessionId: '', route: new Array<LatLon>() };

  constructor(
    private readonly robot: FakeRobot,
    private readonly bayIndex: number,
  ) {}

  startMowing(): void {
    this.route = createMowingRoute(getPlot(this.bayIndex, 0), this.passIndex++, MOWING_STEP_M);
    this.route.splice(0, this.passIndex === 1 ? this.route.length * 0.4 : 0);
    this.robot.updateReading({
      state: 'mowing',
      activeProfileId: MAIN_PROFILE_ID,
      charging: false,
      faults: [],
    });
  }

  leaveGeofence(): void {
    this.route = createExitRoute(getPlot(this.bayIndex, 0), CARRYING_STEP_M).slice(0, 1);
    this.robot.updateReading({ state: 'paused', charging: false });
  }

  startTheft(): void {
    this.route = createExitRoute(getPlot(this.bayIndex, 0), CARRYING_STEP_M);
    this.robot.updateReading({ state: 'error', charging: false, faults: ['lift'] });
  }

  advanceStep(mappingSessionId: string | null): void {
    if (mappingSessionId && mappingSessionId !== this.boundaryDrive.mappingSessionId) {
      const plot = getPlot(this.bayIndex, this.robot.zones.size);
      this.boundaryDrive = {
        mappingSessionId,
        route: createBoundaryRoute(plot, this.boundaryStyle),
      };
      this.route = [];
      this.robot.updateReading({ state: 'idle', charging: false });
    }
    const position = (mappingSessionId ? this.boundaryDrive.route : this.route).shift();
    if (position) this.robot.moveTo(position);
    else if (this.robot.reading.state === 'mowing') this.startMowing();
    else if (this.robot.isTheftMode && this.robot.reading.state === 'paused') {
      // A robot that is reported stolen outside its geofence moves on, so that its trail grows.
      this.route = createExitRoute(getPlot(this.bayIndex, 0), CARRYING_STEP_M);
    }
  }
}
