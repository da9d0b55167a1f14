import { Icon, type IconName } from './icon.js';

/** The only row of a list that has no items. */
export function EmptyRow(props: { icon: IconName; title: string; description: string }) {
  return (
    <li>
      <span class="tile neutral">
        <Icon name={props.icon} />
      </span>
      <div class="grow">
        <strong>{props.title}</strong>
        <small>{props.description}</small>
      </div>
    </li>
  );
}
