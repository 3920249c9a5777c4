import {BoatPhysics} from '../BoatPhysics';
import {CRUISE_PATH} from '../lake/lake';
import type {ArduPilotBoat} from './ardupilot/ArduPilotBoat';

/** Carries a sonar: on the ArduPilot boat while an app is connected to that, and otherwise around the lake. */
export class SonarCarrier {
  private readonly cruiser = new BoatPhysics(CRUISE_PATH[0]);
  private targetIndex = 1;

  constructor(private readonly boat: ArduPilotBoat) {}

  get physics(): BoatPhysics {
    return this.boat.isConnected ? this.boat.rover.physics : this.cruiser;
  }

  step(durationMs: number): void {
    if (this.cruiser.steerTowards(CRUISE_PATH[this.targetIndex])) {
      this.targetIndex = (this.targetIndex + 1) % CRUISE_PATH.length;
    }
    this.cruiser.step(durationMs);
  }
}
