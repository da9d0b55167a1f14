import { NarrowPage } from '../components/narrow-page.js';

interface MessagePageProps {
  title: string;
  description: string;
  action: { label: string; href: string };
}

export function MessagePage({ title, description, action }: MessagePageProps) {
  return (
    <NarrowPage title={title} description={description}>
      <a class="button primary" href={action.href}>
        {action.label}
      </a>
    </NarrowPage>
  );
}
