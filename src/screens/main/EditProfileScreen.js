import { RequireAccount } from "../../components/account/RequireAccount.js";
import { ProfileFields } from "../../components/account/ProfileFields.js";
import { Card } from "../../components/common/Card.js";
import { Screen, ScreenBody } from "../../components/common/Screen.js";
import { FormSubmit } from "../../components/forms/Form.js";
import { useProfileForm } from "../../hooks/useAccountForms.js";
import { showToast } from "../../hooks/useToast.js";

const ProfileForm = ({ onSaved }) => {
  const form = useProfileForm(onSaved);
  return (
    <ScreenBody>
      <Card>
        <ProfileFields form={form} />
        <FormSubmit form={form} title="Save" />
      </Card>
    </ScreenBody>
  );
};

export const EditProfileScreen = ({ navigation }) => {
  const handleSaved = () => {
    showToast("Profile saved");
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <Screen title="Edit profile">
      <RequireAccount
        icon="person-outline"
        title="Sign in to edit your profile"
      >
        <ProfileForm onSaved={handleSaved} />
      </RequireAccount>
    </Screen>
  );
};
