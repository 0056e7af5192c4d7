import { useContext, type Context } from 'react';

export const useRequiredContext = <Value>(context: Context<Value | null>, contextName: string): Value => {
  const value = useContext(context);
  if (value === null) throw new Error(`No provider above this component: contextName=${contextName}`);
  return value;
};
