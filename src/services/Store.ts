export type Unsubscribe = () => void;

/** An observable immutable value. Views read one through `useStore`. */
export interface ReadableStore<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

export class Store<State extends object> implements ReadableStore<State> {
  private state: State;
  private readonly listeners = new Set<() => void>();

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
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}
