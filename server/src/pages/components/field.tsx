import type { JSX } from 'hono/jsx/jsx-runtime';

type FieldProps = JSX.IntrinsicElements['input'] & { label: string; name: string; error?: string };

export function Field({ label, error, ...inputProps }: FieldProps) {
  const { name } = inputProps;
  const errorId = error && `${name}-error`;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        id={name}
        required
        aria-invalid={error && 'true'}
        aria-describedby={errorId}
        {...inputProps}
      />
      {error && (
        <p id={errorId} class="field-error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
}
