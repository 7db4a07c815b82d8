import { IconTile } from './IconTile.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, tone, ...touchableProps }) {
  return (
    <Touchable {...touchableProps}>
      <IconTile name={icon} tone={tone} />
    </Touchable>
  );
}
