import {logEvent} from '../../models/log';
import type {Mission} from '../../models/mission';
import type {MissionEnd} from '../../models/missionState';
import {SOUNDING_BATCH_SIZE} from '../../models/soundings';
import {SurveyCoverage, type SurveyPass} from '../../models/surveyCoverage';
import {Task} from '../common/Task';
import type {CoreServices} from '../core';
import type {SonarServices} from '../sonar';
import type {AutopilotService} from './AutopilotService';
import type {SurveyStorage} from './SurveyStorage';

const RESULT_ALERT = {kind: 'surveyEnd'} as const;

interface Dependencies extends CoreServices, SonarServices {
  autopilot: AutopilotService;
  surveys: SurveyStorage;
}

/** Records while a survey runs, and then reports which passes the saved scans hold. */
export class SurveyRecorder {
  /** The survey for which recording was requested; the angler's own start or stop after that is left alone. */
  private survey: Mission | null = null;
  private isOwnRecording = false;

  constructor(private readonly dependencies: Dependencies) {
    const {autopilot, disposer, recorder} = dependencies;
    disposer.add(autopilot.store.subscribe(() => this.updateRecording()));
    disposer.add(
      recorder.store.subscribe(({isActive, scanId}, previous) => {
        this.isOwnRecording &&= isActive;
        if (scanId !== previous.scanId) {
          this.addCurrentScan();
        }
      }),
    );
    disposer.add(
      autopilot.onMissionEnd(end => {
        const hasRun = end.outcome === 'arrived' || end.scanIds.length > 0;
        if (hasRun && end.mission.passes) {
          this.reportCoverage(end.mission.passes, end);
        }
      }),
    );
  }

  private updateRecording(): void {
    const {alerts, autopilot, recorder} = this.dependencies;
    const {isDismissed, mission, phase} = autopilot.getMissionState();
    if (this.survey && (this.survey !== mission || isDismissed)) {
      this.survey = null;
      if (this.isOwnRecording) {
        recorder.stop();
      }
    }
    if (!this.survey && mission?.kind === 'survey' && phase === 'running') {
      this.survey = mission;
      alerts.clear(RESULT_ALERT);
      this.saveSurvey(mission);
      if (!recorder.store.getState().isActive) {
        recorder.start();
        this.isOwnRecording = true;
      }
      this.addCurrentScan();
    }
  }

  private addCurrentScan(): void {
    const {autopilot, recorder} = this.dependencies;
    const {scanId} = recorder.store.getState();
    if (scanId !== null && autopilot.getMissionState().mission?.passes) {
      autopilot.dispatch({type: 'scanStarted', scanId});
    }
  }

  private async reportCoverage(
    plannedPasses: SurveyPass[],
    {mission, scanIds}: MissionEnd,
  ): Promise<void> {
    const {alerts, recorder} = this.dependencies;
    const coverage = new SurveyCoverage(plannedPasses);
    await recorder.waitUntilSaved();
    for (const scanId of scanIds) {
      // The passes of an unreadable scan count as missed.
      await this.addScan(coverage, scanId).catch(error =>
        logEvent(`Failed to read survey scan ${scanId}`, error),
      );
    }
    const passes = coverage.getPasses();
    this.saveSurvey({...mission, passes});
    const isComplete = passes.every(pass => pass.isRecorded);
    alerts.raise({
      ...RESULT_ALERT,
      severity: isComplete ? 'info' : 'warning',
      passes,
      surveyArea: mission.surveyArea,
      deferredPassCount: mission.deferredPassCount,
    });
  }

  private saveSurvey({surveyArea, passes}: Mission): void {
    if (surveyArea && passes) {
      this.dependencies.surveys.save({...surveyArea, passes});
    }
  }

  private async addScan(
    coverage: SurveyCoverage,
    scanId: string,
  ): Promise<void> {
    const {records, scanLibrary} = this.dependencies;
    const scan = await records.scans.get(scanId);
    if (!scan) {
      return;
    }
    const reader = await scanLibrary.open(scan);
    const task = new Task();
    await task.forEachBatch(
      reader.frameCount,
      async (start, end) => {
        const {count, depthM, lat, lon} = await reader.readSoundings(
          start,
          end - start,
        );
        await task.forEachIndex(count, index => {
          if (!Number.isNaN(depthM[index] + lat[index])) {
            coverage.addSounding({lat: lat[index], lon: lon[index]});
          }
        });
      },
      SOUNDING_BATCH_SIZE,
    );
  }
}
