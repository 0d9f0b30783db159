import type { TileAppearance } from './IconTile';
import { Row } from './Row';
import { Switch, type SwitchProps } from './Switch';

interface SwitchRowProps extends TileAppearance, Omit<SwitchProps, 'label'> {
  title: string;
  caption?: string;
}

export function SwitchRow({
  value,
  isDisabled,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          label={rowProps.title}
          value={value}
          isDisabled={isDisabled}
          onValueChange={onValueChange}
        />
      }
    />
  );
}
