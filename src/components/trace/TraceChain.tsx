import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { ReadOnlyContent } from '../ui/ScreenContent';
import type { TraceDescription } from './describeTrace';
import { HopCard } from './HopCard';
import { DashedLine, LinkSegment } from './LinkSegment';
import { PathEndCard } from './PathEndCard';

/** A chain opens at its source end unless the start port has a higher index than this. */
const MAX_UNSCROLLED_START_INDEX = 7;
const START_SCROLL_MARGIN = 160;

export function TraceChain({ trace }: { readonly trace: TraceDescription }): ReactElement {
  const { hops, startIndex, firstEnd, lastEnd } = trace;
  const scrollRef = useRef<ScrollView>(null);
  const isScrollPendingRef = useRef(startIndex > MAX_UNSCROLLED_START_INDEX);

  function scrollToStart({ nativeEvent }: LayoutChangeEvent): void {
    if (!isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - START_SCROLL_MARGIN, animated: false });
  }

  return (
    <ReadOnlyContent ref={scrollRef}>
      <View>
        {firstEnd && <PathEndCard {...firstEnd} />}
        {firstEnd && <DashedLine />}
        <View role="list">
          {hops.map((description, index) => (
            <View
              key={index}
              role="listitem"
              onLayout={index === startIndex ? scrollToStart : undefined}
            >
              <HopCard {...description} isStart={index === startIndex} />
              {description.link && <LinkSegment link={description.link} />}
            </View>
          ))}
        </View>
        {lastEnd && <DashedLine />}
        {lastEnd && <PathEndCard {...lastEnd} />}
      </View>
    </ReadOnlyContent>
  );
}
