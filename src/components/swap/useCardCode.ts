import { useEffect, useState } from 'react';
import { useAppContext } from '../../context/AppContextProvider';
import type { MyCard } from '../../domain/records';
import {
  createCardCode,
  type CardCode,
} from '../../usecases/swap/createCardCode';

/** Returns undefined until the code is built, and never the code of an earlier `myCard`. */
export function useCardCode(myCard: MyCard): CardCode | undefined {
  const context = useAppContext();
  const [result, setResult] = useState<{ myCard: MyCard; code: CardCode }>();
  useEffect(() => {
    let isCurrent = true;
    createCardCode(context, myCard).then(
      code => isCurrent && setResult({ myCard, code }),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, myCard]);
  return result?.myCard === myCard ? result.code : undefined;
}
