import type { View } from 'react-native';
import { Store } from '../../services/Store';
import type { ListViewport } from './ListViewport';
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

/** A finger within this many points of the list's top or bottom, or beyond it, scrolls the list. */
const EDGE_HEIGHT = 10;
const SCROLL_STEP = 3;

/** Tracks which block a dragged block would replace. All frames are measured when the drag starts. */
export class BlockDrag {
  readonly state = new Store(NO_DRAG);
  private readonly views = new Map<number, View>();
  private readonly frames = new Map<number, Frame>();
  private contentFrame: Frame | null = null;
  private startOffset = 0;
  private scrollOffset = 0;

  constructor(private readonly viewport: ListViewport) {}

  /** Returns the function that unregisters the view. */
  registerView(index: number, view: View): () => void {
    this.views.set(index, view);
    return () => {
      this.views.delete(index);
    };
  }

  startDrag(index: number): void {
    this.startOffset = this.viewport.scrollOffset;
    this.scrollOffset = this.startOffset;
    this.contentFrame = null;
    measureFrame(this.viewport.contentRef.current, frame => {
      this.contentFrame = frame;
    });
    this.frames.clear();
    this.views.forEach((view, viewIndex) =>
      measureFrame(view, frame => this.frames.set(viewIndex, frame)),
    );
    this.state.setState({ sourceIndex: index, targetIndex: index });
  }

  /** How far the list has scrolled since the drag started. */
  getScrollDistance(): number {
    return this.scrollOffset - this.startOffset;
  }

  /** Scrolls one step towards the edge that `point` is at. Returns whether the list moved. */
  scrollAtEdge(point: Point): boolean {
    if (this.contentFrame === null) {
      return false;
    }
    const { height } = this.viewport;
    const y = point.y - this.contentFrame.y - this.startOffset;
    const remainingHeight =
      this.contentFrame.height - height - this.scrollOffset;
    if (y < EDGE_HEIGHT && this.scrollOffset > 0) {
      this.scrollOffset -= Math.min(SCROLL_STEP, this.scrollOffset);
    } else if (y > height - EDGE_HEIGHT && remainingHeight > 0) {
      this.scrollOffset += Math.min(SCROLL_STEP, remainingHeight);
    } else {
      return false;
    }
    this.viewport.scrollTo(this.scrollOffset);
    return true;
  }

  moveDrag({ x, y }: Point): void {
    const point = { x, y: y + this.getScrollDistance() };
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
