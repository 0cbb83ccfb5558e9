appId: com.lanyuan.app
name: A label draft survives a restart
---
- runFlow: shared/launch.yaml
- tapOn:
    id: tab-me
- tapOn:
    id: me-sign-in
- runFlow: shared/sign-in.yaml
- scrollUntilVisible:
    element:
      id: me-labels
- tapOn:
    id: me-labels
- scrollUntilVisible:
    element:
      id: label-field-productionNo
- tapOn:
    id: label-field-productionNo
- inputText: P2701-0412
- tapOn:
    id: back
- assertVisible:
    id: me-screen
- launchApp
- tapOn:
    id: tab-me
- scrollUntilVisible:
    element:
      id: me-labels
- tapOn:
    id: me-labels
- scrollUntilVisible:
    element:
      id: label-field-productionNo
- assertVisible:
    id: label-field-productionNo
    text: P2701-0412
