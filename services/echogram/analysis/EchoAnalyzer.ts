import type {EchoAnalysis} from '../../../models/ping';
import type {SonarFrame} from '../../../models/sonarFrame';
import {ArchTracker} from './ArchTracker';
import {createEchoProfile} from './echoProfile';
import {findTargets} from './findTargets';
import {findWeed} from './findWeed';
import {WeedFilter} from './WeedFilter';

export interface AnalysisOptions {
  /** False for a sonar that reports fish itself. */
  findsArches: boolean;
}

/** Finds weed and fish in consecutive frames. It looks only backwards, so Live and playback agree. */
export class EchoAnalyzer {
  private readonly weedFilter = new WeedFilter();
  private readonly archTracker = new ArchTracker();

  constructor(private readonly options: AnalysisOptions) {}

  analyze(frame: SonarFrame): EchoAnalysis {
    const profile = createEchoProfile(frame);
    const layer = profile && findWeed(profile);
    const weed = this.weedFilter.filter(frame.t, layer);
    const targets =
      this.options.findsArches && profile && weed
        ? findTargets(profile, weed.bottomM - weed.heightM)
        : [];
    return {weed, arches: this.archTracker.push(targets)};
  }
}
