type Option = {value: string; label: string};

type Props = {
  label: string;
  options: readonly Option[];
  chosen: Option;
  onChoose: (value: string) => void;
};

const Segments = ({label, options, chosen, onChoose}: Props) => (
  <div className="segments" role="group" aria-label={label}>
    {options.map(option => (
      <button
        key={option.value}
        aria-pressed={option === chosen}
        onClick={() => onChoose(option.value)}>
        {option.label}
      </button>
    ))}
  </div>
);

export default Segments;
