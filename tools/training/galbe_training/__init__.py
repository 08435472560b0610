"""Trains the damage recognition model and exports it to ONNX."""
