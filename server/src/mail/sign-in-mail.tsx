import type { Mail } from './mailer.js';

interface SignInMailProps {
  link: string;
  code: string;
  lifetimeMinutes: number;
}

// Mail clients drop style sheets and SVG, so the layout is tables with inline styles.
const styles = {
  body: 'margin:0;padding:32px 16px;background:#F4F7FB;color:#0F1725;font:16px/24px Inter,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif',
  brand: 'padding:0 4px 16px;color:#2F5BEA;font-size:22px;font-weight:700',
  card: 'padding:28px 24px;background:#FFFFFF;border:1px solid #DAE2EE;border-radius:20px',
  heading: 'margin:0 0 8px;font-size:22px;line-height:28px',
  paragraph: 'margin:0 0 20px;color:#55657C',
  button:
    'display:block;padding:13px 20px;border-radius:25px;background:#2F5BEA;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none',
  label: 'margin:24px 0 8px;color:#55657C;font-size:13px;text-align:center',
  code: 'margin:0;padding:14px 0;border-radius:13px;background:#E9EFF6;font-size:28px;line-height:34px;font-weight:700;letter-spacing:6px;text-align:center',
  footer: 'padding:16px 4px 0;color:#55657C;font-size:13px;line-height:18px',
};

const IGNORE_NOTICE = 'If you didn’t ask to sign in, you can ignore this email.';

function formatExpiryNotice(lifetimeMinutes: number): string {
  return `The link and the code work once and expire in ${lifetimeMinutes} minutes.`;
}

function SignInMail({ link, code, lifetimeMinutes }: SignInMailProps) {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sign in to Satchel</title>
      </head>
      <body style={styles.body}>
        <table role="presentation" style="width:100%;max-width:440px;margin:0 auto">
          <tr>
            <td style={styles.brand}>Satchel</td>
          </tr>
          <tr>
            <td style={styles.card}>
              <h1 style={styles.heading}>Your sign-in link</h1>
              <p style={styles.paragraph}>{formatExpiryNotice(lifetimeMinutes)}</p>
              <a href={link} style={styles.button}>
                Sign in to Satchel
              </a>
              <p style={styles.label}>Or enter this code</p>
              <p style={styles.code}>{code}</p>
            </td>
          </tr>
          <tr>
            <td style={styles.footer}>{IGNORE_NOTICE}</td>
          </tr>
        </table>
      </body>
    </html>
  );
}

export async function renderSignInMail(props: SignInMailProps): Promise<Mail> {
  const paragraphs = [
    `Sign in to Satchel:\n${props.link}`,
    `Or enter this code: ${props.code}`,
    formatExpiryNotice(props.lifetimeMinutes),
    IGNORE_NOTICE,
  ];
  const element = await (<SignInMail {...props} />);
  return {
    subject: 'Sign in to Satchel',
    text: paragraphs.join('\n\n'),
    html: `<!doctype html>${element.toString()}`,
  };
}
