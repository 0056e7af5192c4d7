/** Set `status` before launch, or before a return to the foreground. `answer` is the user's reply to the prompt. */
export const createFakePermission = () => {
  const permission = {
    status: 'granted',
    answer: 'granted',
    getStatus: async () => permission.status,
    requestAccess: async () => {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    },
  };
  return permission;
};
