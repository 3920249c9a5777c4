import type {Position} from '../../../../models/position';
import type {Task} from '../../../common/Task';
import type {FileContents, FormatParser} from '../parsedFile';
import {parseNumber} from '../parseValues';
import {parsePosition, RecordCollector} from '../RecordCollector';
import type {SkipLog} from '../SkipLog';

const COLUMN_COUNT = 12;
/** The commands that move the boat to their position: waypoint, the four loiters and spline waypoint. */
const TRAVEL_COMMANDS = [16, 17, 18, 19, 31, 82];
/** The frames whose coordinates are degrees. */
const GLOBAL_FRAMES = [0, 3, 5, 6, 10, 11];

/** Reads Mission Planner's and QGroundControl's `.waypoints` as one route. */
export class MissionParser implements FormatParser {
  private text = '';

  constructor(private readonly skipLog: SkipLog) {}

  write(text: string): void {
    this.text += text;
  }

  async finish(task: Task): Promise<FileContents> {
    const lines = this.text.split('\n');
    const positions: (Position | null)[] = [];
    const commandLineNumbers: number[] = [];
    await task.forEachIndex(lines.length, index => {
      const line = lines[index].trim();
      // Item 0 is the boat's home position.
      if (/^(QGC|#|0\s|$)/.test(line)) {
        return;
      }
      const cells = line.split(/\s+/, COLUMN_COUNT + 1);
      const [frameCell, commandCell] = cells.slice(2);
      const [lat, lon] = cells.slice(8);
      if (cells.length !== COLUMN_COUNT || !/^\d+$/.test(commandCell)) {
        positions.push(null);
      } else if (
        !TRAVEL_COMMANDS.includes(Number(commandCell)) ||
        // 0, 0 means wherever the boat is.
        (parseNumber(lat) === 0 && parseNumber(lon) === 0)
      ) {
        commandLineNumbers.push(index + 1);
      } else {
        const isGlobal = GLOBAL_FRAMES.includes(Number(frameCell));
        positions.push(isGlobal ? parsePosition(lat, lon) : null);
      }
    });
    const collector = new RecordCollector(this.skipLog);
    collector.addRoute('', '', positions);
    // Without a route, they would hide why it was skipped.
    if (collector.routes.length > 0) {
      await task.forEachIndex(commandLineNumbers.length, index =>
        this.skipLog.add('missionCommand', commandLineNumbers[index]),
      );
    }
    return {spots: [], routes: collector.routes, tracks: []};
  }
}
