export function createFakeBiometrics() {
  const biometrics = {
    hasScreenLock: true,
    promptCount: 0,
    /** Stands for the user: returns true to pass the prompt and false to cancel it. */
    answerPrompt: () => true,
    isAvailable: async () => biometrics.hasScreenLock,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.answerPrompt();
    },
  };
  return biometrics;
}
