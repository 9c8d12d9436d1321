import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Button } from '../components/common/Button.js';
import { EmailField } from '../components/common/EmailField.js';
import { ErrorNotice } from '../components/common/ErrorNotice.js';
import { Field } from '../components/common/Field.js';
import { Notice } from '../components/common/Notice.js';
import { CenteredPage } from '../components/layout/CenteredPage.js';
import { signIn } from '../services/session.js';

export function SignInPage({ expiredMember }) {
  const form = useForm({ defaultValues: { email: expiredMember?.email ?? '', password: '' } });
  const mutation = useMutation({ mutationFn: signIn });

  return (
    <CenteredPage title="Sign in to the team console">
      {expiredMember && (
        <Notice>Your session has ended. Sign in to continue where you were.</Notice>
      )}
      <form
        className="stack"
        noValidate
        onSubmit={form.handleSubmit(credentials => mutation.mutate(credentials))}
      >
        <EmailField form={form} autoComplete="username" />
        <Field
          label="Password"
          type="password"
          autoComplete="current-password"
          error={form.formState.errors.password}
          {...form.register('password', { required: 'Enter your password.' })}
        />
        <ErrorNotice error={mutation.error} />
        <Button type="submit" variant="primary" disabled={mutation.isPending}>
          Sign in
        </Button>
      </form>
      <p className="secondary-text">Forgot your password? An admin of the study can reset it.</p>
    </CenteredPage>
  );
}
