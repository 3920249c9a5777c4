import type {Position} from '../../../../models/position';
import type {BoatPhysics} from '../../BoatPhysics';
import type {RadioInput} from './RadioInput';
import type {RoverParameters} from './RoverParameters';

/** The part of the rover that its failsafes watch and control. */
export interface RoverState {
  readonly physics: BoatPhysics;
  readonly parameters: RoverParameters;
  readonly radio: RadioInput;
  readonly mode: number;
  readonly isInAutonomousMode: boolean;
  readonly isArmed: boolean;
  readonly hasFix: boolean;
  readonly home: Position;
  readonly batteryV: number[];
  /** Returns false when `mode` needs a position that the boat lacks. */
  setMode(mode: number): boolean;
  setArmed(isArmed: boolean): void;
  sendText(text: string, severity: number): void;
}
