import {useEffect, useRef, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';

export type Size = {width: number; height: number};

type ScaledProps = {scaleFor(room: Size): number; children: ReactNode};

/** Fills its room, and draws its children smaller so that they get more of it. */
const Scaled = ({scaleFor, children}: ScaledProps): ReactElement => {
  const outer = useRef<HTMLDivElement>(null);
  const [room, setRoom] = useState<Size | null>(null);

  useEffect(() => {
    const observer = new ResizeObserver(([{contentRect}]) =>
      setRoom(contentRect),
    );
    observer.observe(outer.current!);
    return () => observer.disconnect();
  }, []);

  const scale = room ? scaleFor(room) : 1;
  return (
    <div ref={outer} className="scaled">
      {room && (
        <div
          style={{
            width: room.width / scale,
            height: room.height / scale,
            transform: `scale(${scale})`,
          }}>
          {children}
        </div>
      )}
    </div>
  );
};

export default Scaled;
