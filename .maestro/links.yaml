appId: com.lanyuan.app
name: A verification link fills the field and counts only on submit
---
- runFlow: shared/launch.yaml
- openLink: lanyuan://v/ZZ000000000000
# iOS asks before it opens a custom scheme.
- tapOn:
    text: Open|打开
    optional: true
- assertVisible:
    id: verify-screen
- assertNotVisible:
    id: verify-result-screen
- scrollUntilVisible:
    element:
      id: verify-submit
- tapOn:
    id: verify-submit
- assertVisible:
    id: verdict-notFound
