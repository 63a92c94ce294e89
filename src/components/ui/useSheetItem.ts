import { useCallback, useState } from 'react';

/** The item that a sheet shows. It outlasts `isOpen`, so the sheet keeps its content as it closes. */
export function useSheetItem<Item>() {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = useCallback((nextItem: Item) => {
    setItem(nextItem);
    setIsOpen(true);
  }, []);

  return { item, isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
