// In development, React captures a stack for each element and Reanimated for each worklet. Jest asks for 100
// frames, which makes rendering slow. Raise the limit to debug a deep failure.
Error.stackTraceLimit = 5;
