import {useSearchParams} from 'wouter';

/** Text kept in the address, so that it survives Back and a reload. */
export const useAddressText = (name: string) => {
  const [params, setParams] = useSearchParams();
  const setText = (text: string) =>
    setParams({...Object.fromEntries(params), [name]: text}, {replace: true});
  return [params.get(name) ?? '', setText] as const;
};

type Option = {value: string};

/** The option that the address names, or else the first. */
export const useAddressChoice = <
  Options extends readonly [Option, ...Option[]],
>(
  name: string,
  options: Options,
) => {
  const [named, onChoose] = useAddressText(name);
  const chosen: Options[number] =
    options.find(({value}) => value === named) ?? options[0];
  return {options, chosen, onChoose};
};
