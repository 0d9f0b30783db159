import { Emitter, type Unsubscribe } from './Emitter';

/** An observable immutable value. Views read one through `useStore`. */
export interface ReadableStore<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

export class Store<State extends object> implements ReadableStore<State> {
  private state: State;
  private readonly emitter = new Emitter();

  constructor(initialState: State) {
    this.state = initialState;
  }

  getState(): State {
    return this.state;
  }

  /** Merges `patch` into the state. Listeners run only when a property changed. */
  setState(patch: Partial<State>): void {
    const keys = Object.keys(patch) as (keyof State)[];
    if (keys.every(key => Object.is(patch[key], this.state[key]))) {
      return;
    }
    this.state = { ...this.state, ...patch };
    this.emitter.emit();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }
}
