/** Set `permission.status`, or `permission.answer` for the result of the prompt. */
export function createFakePermission() {
  const permission = { status: 'undetermined', answer: 'granted' };
  return {
    permission,
    getPermissionStatus: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') {
        permission.status = permission.answer;
      }
      return permission.status;
    },
  };
}
