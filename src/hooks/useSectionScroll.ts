import {useRef} from 'react';
import type {ScrollView, View} from 'react-native';

/** Scrolls to a named section. Attach `contentRef` to the view that holds the sections. */
export function useSectionScroll<Name extends string>() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const sectionsRef = useRef(new Map<Name, View | null>());

  function getSectionRef(name: Name) {
    return (view: View | null) => {
      sectionsRef.current.set(name, view);
    };
  }

  function scrollToSection(name: Name) {
    if (!contentRef.current) return;
    sectionsRef.current
      .get(name)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({y}));
  }

  return {scrollRef, contentRef, getSectionRef, scrollToSection};
}
