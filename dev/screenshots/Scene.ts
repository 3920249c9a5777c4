import type {PreviewPage} from '../browser/PreviewPage';

export interface SceneContext {
  preview: PreviewPage;
  /** The app's text for a translation key in the language being captured, for finding controls. */
  t(key: string, values?: Record<string, unknown>): string;
  /** Saves the current screen in every variant, then returns to phone portrait in the light theme. */
  capture(name: string): Promise<void>;
}

/** A walk through the app from a fresh install. Each file in `scenes/` exports `scenes`, keyed by name. */
export type Scene = (context: SceneContext) => Promise<void>;
