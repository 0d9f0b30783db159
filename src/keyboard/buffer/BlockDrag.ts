import type { View } from 'react-native';
import { Store } from '../../services/Store';
import {
  getDistanceToFrame,
  measureFrame,
  type Frame,
  type Point,
} from './viewFrames';

interface DragState {
  /** Both are null while no block is dragged. */
  sourceIndex: number | null;
  targetIndex: number | null;
}

const NO_DRAG: DragState = { sourceIndex: null, targetIndex: null };

/** Tracks which block a dragged block would replace. */
export class BlockDrag {
  readonly state = new Store(NO_DRAG);
  private readonly views = new Map<number, View>();
  private readonly frames = new Map<number, Frame>();

  /** Returns the function that unregisters the view. */
  registerView(index: number, view: View): () => void {
    this.views.set(index, view);
    return () => {
      this.views.delete(index);
    };
  }

  startDrag(index: number): void {
    this.frames.clear();
    this.views.forEach((view, viewIndex) =>
      measureFrame(view, frame => this.frames.set(viewIndex, frame)),
    );
    this.state.setState({ sourceIndex: index, targetIndex: index });
  }

  moveDrag(point: Point): void {
    let { targetIndex } = this.state.getState();
    let minDistance = Infinity;
    this.frames.forEach((frame, index) => {
      const distance = getDistanceToFrame(point, frame);
      if (distance < minDistance) {
        minDistance = distance;
        targetIndex = index;
      }
    });
    this.state.setState({ targetIndex });
  }

  /** Returns the target index, or null when no block was dragged. */
  endDrag(): number | null {
    const { targetIndex } = this.state.getState();
    this.state.setState(NO_DRAG);
    return targetIndex;
  }
}
