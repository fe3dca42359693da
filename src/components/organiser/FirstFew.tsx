import {useState} from 'react';
import type {ReactElement} from 'react';
import {numberText} from '../../../core/format';
import Button from '../Button';

type FirstFewProps<Item> = {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
};

const FIRST = 10;
const STEP = 50;

/** A list inside something that already scrolls. It stays quick by growing on request. */
const FirstFew = <Item,>({
  items,
  renderItem,
}: FirstFewProps<Item>): ReactElement => {
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          kind="link"
          label={`Show more (${numberText(items.length - shown)} left)`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
};

export default FirstFew;
