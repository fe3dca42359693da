/** A box on screen, by its centre. */
type Box = {x: number; y: number; width: number; height: number};

export const LABEL_HEIGHT = 22;

/** An estimate, since only the map that draws the text can measure it. */
export const labelWidth = (text: string): number => text.length * 7 + 14;

/** Returns a function that takes a box if it is still free, and says whether it was. */
export const createLabelSpace = (): ((box: Box) => boolean) => {
  const taken: Box[] = [];
  return box => {
    const free = taken.every(
      other =>
        Math.abs(other.x - box.x) * 2 >= other.width + box.width ||
        Math.abs(other.y - box.y) * 2 >= other.height + box.height,
    );
    if (free) {
      taken.push(box);
    }
    return free;
  };
};
