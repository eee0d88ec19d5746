import { FormText } from "../forms/Form.js";
import { FormPhone } from "../forms/FormPhone.js";
import { FormLocation } from "../forms/FormLocation.js";
import { UnsavedChangesGuard } from "../forms/UnsavedChangesGuard.js";

/** The fields shared by the registration and profile forms. */
export const ProfileFields = ({ form }) => (
  <>
    <FormText
      form={form}
      name="firstName"
      label="First name"
      autoComplete="given-name"
      autoCapitalize="words"
    />
    <FormText
      form={form}
      name="lastName"
      label="Last name"
      autoComplete="family-name"
      autoCapitalize="words"
    />
    <FormLocation form={form} />
    <FormPhone form={form} />
    <UnsavedChangesGuard form={form} />
  </>
);
