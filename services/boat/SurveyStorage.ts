import {z} from 'zod';
import {createStore} from 'zustand/vanilla';

import {logEvent} from '../../models/log';
import {
  countOpenPasses,
  type Survey,
  surveySchema,
} from '../../models/surveyCoverage';
import {StoredValue} from '../common/StoredValue';
import type {CoreServices} from '../core';

/** Keeps each water's latest survey while it has unrecorded passes, so that it can be continued. */
export class SurveyStorage {
  readonly store = createStore<{surveys: Survey[]}>(() => ({surveys: []}));
  private readonly storedSurveys: StoredValue<Survey[]>;

  constructor(private readonly dependencies: CoreServices) {
    const {adapters, disposer, records} = dependencies;
    this.storedSurveys = new StoredValue(
      adapters.keyValue,
      'surveys',
      z.array(surveySchema),
    );
    disposer.add(
      records.onChange(kind => {
        if (kind === 'waters') {
          this.removeDeletedWaters().catch(error =>
            logEvent('Failed to remove the survey of a deleted water', error),
          );
        }
      }),
    );
  }

  async restore(): Promise<void> {
    this.store.setState({surveys: (await this.storedSurveys.load()) ?? []});
  }

  save(survey: Survey): void {
    const isOpen =
      survey.waterId !== null && countOpenPasses(survey.passes) > 0;
    const others = this.store
      .getState()
      .surveys.filter(({waterId}) => waterId !== survey.waterId);
    this.setSurveys(isOpen ? [...others, survey] : others);
  }

  private async removeDeletedWaters(): Promise<void> {
    const waters = await this.dependencies.records.waters.list();
    const {surveys} = this.store.getState();
    const keptSurveys = surveys.filter(({waterId}) =>
      waters.some(({id}) => id === waterId),
    );
    if (keptSurveys.length < surveys.length) {
      this.setSurveys(keptSurveys);
    }
  }

  private setSurveys(surveys: Survey[]): void {
    this.store.setState({surveys});
    this.storedSurveys.save(surveys.length > 0 ? surveys : null);
  }
}
