// In development, React captures a stack for each element and Reanimated for each worklet, which is slow at
// Jest's 100 frames. This is Node's default. With 5, jest-expo cannot find a native module's mock.
Error.stackTraceLimit = 10;
