function EditProfileScreen() {
  return null;
}

export default EditProfileScreen;
