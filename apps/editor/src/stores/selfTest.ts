import {
  choosePaths,
  selfTestText,
  toProblem,
  type Problem,
  type RenderJob,
  type SelfTestReport,
} from '@video-stamp/model';
import { observable, observableRef, runInAction } from 'mobx';
import { Platform } from 'react-native';
import app from '../../app.json';
import { selfTests } from '../data/selfTests';
import { engine } from '../platform/engine';
import { whenEngineIsIdle } from '../platform/engineIdle';

// From iOS 26 the user agent no longer tells the system's version, which is also the WebView's.
const VERSIONS = `Video Stamp ${app.expo.version} on ${Platform.OS}${Platform.OS === 'web' ? '' : ` ${Platform.Version}`}`;

type State = { report: SelfTestReport | null; problem: Problem | null; running: number };

const state = observable<State>(
  { report: null, problem: null, running: 0 },
  { report: observableRef, problem: observableRef },
);
const set = (patch: Partial<State>): void => runInAction(() => void Object.assign(state, patch));

async function load(): Promise<void> {
  const stored = await selfTests.last();
  if (stored?.versions !== VERSIONS || stored.report.userAgent !== (await engine.userAgent({}))) return;
  set({ report: state.report ?? stored.report });
}

/** What the engine found that this device can do. */
export const selfTestStore = {
  get state(): Readonly<State> {
    return state;
  },

  /** For a bug report. A test that could not finish is worth reporting too. */
  get text(): string | null {
    const { report, problem } = state;
    if (problem) return `${VERSIONS}\nSelf-test: did not finish, ${JSON.stringify(problem)}`;
    return report && `${VERSIONS}\n${selfTestText(report)}`;
  },

  /** The job with the paths that work here. It never waits for a test: without them the engine finds its own way. */
  withPaths: (job: RenderJob): RenderJob => (state.report ? { ...job, paths: choosePaths(state.report) } : job),

  /** Resolves with false if it was cut short, which says nothing about the device. */
  async run(signal?: AbortSignal): Promise<boolean> {
    set({ running: state.running + 1, problem: null });
    try {
      const report = await engine.selfTest({}, { signal });
      set({ report });
      await selfTests.save({ versions: VERSIONS, report }).catch(console.warn);
    } catch (error) {
      const problem = toProblem(error);
      if (problem.code === 'cancelled' || problem.code === 'interrupted') return false;
      set({ problem });
    } finally {
      set({ running: state.running - 1 });
    }
    return true;
  },

  /** Takes up the stored report if it is still true. Failing that, a phone makes one in a pause. Returns how to stop. */
  start(): () => void {
    set({ report: null, problem: null });
    const loading = load().catch(console.warn);
    if (Platform.OS === 'web') return () => {};
    return whenEngineIsIdle((signal) => loading.then(() => state.report !== null || selfTestStore.run(signal)));
  },
};
