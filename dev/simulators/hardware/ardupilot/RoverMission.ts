import {
  COORDINATE_SCALE,
  MAV_CMD,
  MISSION_STATE,
} from '../../../../protocols/mavlink/constants';
import type {MissionItem} from '../../../../protocols/mavlink/missionItems';
import {PHYSICS_STEP_MS, type BoatPhysics} from '../../BoatPhysics';

/** The stored mission and its execution. Item 0 is home. */
export class RoverMission {
  items: MissionItem[] = [];
  seq = 0;
  isComplete = false;
  /** Undefined for the default speed. */
  speedMps?: number;
  private delayElapsedMs = 0;

  get isPresent(): boolean {
    return this.items.length > 1;
  }

  getState(isAuto: boolean): number {
    if (!this.isPresent) {
      return MISSION_STATE.NO_MISSION;
    }
    if (this.isComplete) {
      return MISSION_STATE.COMPLETE;
    }
    return isAuto ? MISSION_STATE.ACTIVE : MISSION_STATE.NOT_STARTED;
  }

  setCurrent(seq: number): void {
    this.seq = seq;
    this.isComplete = false;
    this.delayElapsedMs = 0;
  }

  /** Entering AUTO resumes the mission, or restarts a completed one, at the default speed. */
  startOrResume(shouldRestart: boolean): void {
    this.speedMps = undefined;
    if (
      shouldRestart ||
      this.isComplete ||
      this.seq === 0 ||
      this.seq >= this.items.length
    ) {
      this.setCurrent(1);
    }
  }

  step(physics: BoatPhysics, repeatServo: (params: number[]) => void): void {
    const {command, params, x, y} = this.items[this.seq];
    if (command === MAV_CMD.DO_REPEAT_SERVO) {
      repeatServo(params);
      this.advance();
    } else if (command === MAV_CMD.DO_CHANGE_SPEED) {
      // The firmware ignores it as the first item, and after a delay.
      if (
        this.seq > 1 &&
        this.items[this.seq - 1].command === MAV_CMD.NAV_WAYPOINT
      ) {
        this.speedMps = params[1];
      }
      this.advance();
    } else if (
      command === MAV_CMD.NAV_DELAY ||
      physics.steerTowards(
        {
          lat: x / COORDINATE_SCALE,
          lon: y / COORDINATE_SCALE,
        },
        this.speedMps,
      )
    ) {
      this.delayElapsedMs += PHYSICS_STEP_MS;
      if (this.delayElapsedMs >= params[0] * 1000) {
        this.advance();
      }
    }
  }

  private advance(): void {
    if (this.seq + 1 < this.items.length) {
      this.setCurrent(this.seq + 1);
    } else {
      this.isComplete = true;
    }
  }
}
