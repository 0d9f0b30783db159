#pragma once

// React Native's headers name this type, but only CocoaPods and Gradle download Folly. The checked code does not use it.
namespace folly {
struct dynamic {};
} // namespace folly
